import Stepper, {type StepperProps} from '../shared/Stepper';

interface GuestStepperProps extends Omit<StepperProps<number>, 'lowerValue' | 'higherValue'> {
  maxValue: number;
}

export default function GuestStepper({maxValue, ...props}: GuestStepperProps): React.JSX.Element {
  const {value} = props;
  return (
    <Stepper
      {...props}
      lowerValue={value > 0 ? value - 1 : undefined}
      higherValue={value < maxValue ? value + 1 : undefined}
    />
  );
}
