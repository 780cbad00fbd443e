import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, selectSheetOption} from '../../support/renderApp';

it('accepts the Spanish confirmation word and DELETE in any case, and no other text', async () => {
  await renderApp({name: 'Settings'});
  fireEvent.press(screen.getByText('Language'));
  await selectSheetOption('Español');
  fireEvent.press(screen.getByText('Eliminar mi cuenta'));

  const acceptedTexts = ['ELIMINAR', 'DELETE', 'delete ', 'DELET', ''].filter(text => {
    fireEvent.changeText(screen.getByLabelText('Escribe ELIMINAR para confirmar'), text);
    return !screen.queryByRole('button', {name: 'Eliminar mi cuenta', disabled: true});
  });

  expect(acceptedTexts).toEqual(['ELIMINAR', 'DELETE', 'delete ']);
});
