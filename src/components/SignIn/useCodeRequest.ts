import type {AuthStart} from '@nowish/contract';
import {useCommand, type Command} from '../../hooks/useCommand';
import {useAppSelector} from '../../hooks/useStore';
import {api} from '../../store/requests/api';

/** Asks for a code with this device's tokens, so that nobody else can use up its limit. */
export function useCodeRequest(
  options: Parameters<typeof useCommand>[1],
): Command<AuthStart, {challengeId: string}> {
  const deviceTokens = useAppSelector(state => state.signIn.deviceTokens);
  const command = useCommand(api.startAuth, options);
  return {...command, run: (args, callbacks) => command.run({...args, deviceTokens}, callbacks)};
}
