import {render, screen, userEvent} from '@testing-library/react-native';
import TranslationProvider from '../../../src/components/AppShell/TranslationProvider';
import CodeInput from '../../../src/components/SignIn/CodeInput';
import {createI18n} from '../../../src/i18n';

it('accepts a pasted code, and sets no prop that removes Paste from the Android menu', async () => {
  const onChange = jest.fn();
  render(
    <TranslationProvider i18n={createI18n('en')}>
      <CodeInput code="" isInvalid={false} onChange={onChange} />
    </TranslationProvider>,
  );
  const input = screen.getByLabelText('Six-digit code');

  await userEvent.paste(input, '454 020');

  expect(onChange).toHaveBeenLastCalledWith('454020');
  expect(input).not.toHaveProp('caretHidden');
  expect(input).not.toHaveProp('contextMenuHidden');
});
