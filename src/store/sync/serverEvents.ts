import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {takeEvery} from 'typed-redux-saga';
import {entitiesReceived} from '../requests/entities';
import {forwardActions, getServices, type Saga} from '../sagaEffects';
import {getServerEventAction} from '../socket/slice';

export {getServerEventAction};

/** Runs `saga` with the payload of every server event called `name`. */
export function* takeEveryServerEvent<Name extends ServerEventName>(
  name: Name,
  saga: (payload: ServerEventPayload<Name>) => unknown,
): Saga {
  const eventReceived = getServerEventAction(name);
  yield* takeEvery(
    eventReceived.type,
    (action: {type: string; payload: ServerEventPayload<Name>}) => saga(action.payload),
  );
}

/** Stores the plans and users of each server event, then dispatches its action. */
export function* forwardServerEvents(): Saga {
  const {events} = (yield* getServices()).socketClient;
  yield* forwardActions(emit => {
    function handleEvent({name, payload}: {name: ServerEventName; payload: unknown}): void {
      const entitiesAction = entitiesReceived(payload);
      const {plans, users} = entitiesAction.payload;
      if (plans.length + users.length > 0) emit(entitiesAction);
      const eventAction = {type: getServerEventAction(name).type, payload};
      emit(eventAction);
    }
    events.on('received', handleEvent);
    return () => events.off('received', handleEvent);
  });
}
