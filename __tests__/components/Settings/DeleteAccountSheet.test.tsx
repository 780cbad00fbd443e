import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {flushUpdates, renderApp} from '../../support/renderApp';

it('accepts the Spanish confirmation word and DELETE in any case, and no other text', async () => {
  await renderApp({name: 'Settings'});
  fireEvent.press(screen.getByText('Language'));
  const modal = screen.UNSAFE_getAllByType(Modal).find(({props}) => props.visible);
  fireEvent.press(screen.getByText('Español'));
  act(() => modal.props.onDismiss());
  await flushUpdates();
  fireEvent.press(screen.getByText('Eliminar mi cuenta'));

  const acceptedTexts = ['ELIMINAR', 'DELETE', 'delete ', 'DELET', ''].filter(text => {
    fireEvent.changeText(screen.getByLabelText('Escribe ELIMINAR para confirmar'), text);
    return !screen.queryByRole('button', {name: 'Eliminar mi cuenta', disabled: true});
  });

  expect(acceptedTexts).toEqual(['ELIMINAR', 'DELETE', 'delete ']);
});
