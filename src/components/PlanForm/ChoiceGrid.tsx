import {StyleSheet, View} from 'react-native';
import Chip from '../shared/Chip';

export interface Choice {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface ChoiceGridProps {
  label: string;
  choices: Choice[];
}

export default function ChoiceGrid({label, choices}: ChoiceGridProps): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          label={choice.label}
          isStretched
          isSelected={choice.isSelected}
          onPress={choice.onSelect}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  chip: {minWidth: '21%'},
});
