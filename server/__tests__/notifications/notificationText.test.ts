import {CATEGORIES, LANGUAGES, notificationSchema} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import {NOTIFICATION_TYPES} from '../../src/modules/notifications/notificationTypes';
import {serializeNotification} from '../../src/modules/notifications/notificationView';

const VARIANTS = {
  series_stopped: ['host_limit', 'no_attendees'],
  availability_match: CATEGORIES,
  nearby_plan: [null, 'availability'],
};

function renderText(type, language, variant = null) {
  const id = randomUUID();
  const {title, body} = notificationSchema.parse(
    serializeNotification({
      ...{id, collapseId: id, userId: id, planId: id, groupId: id, type, variant, language},
      ...{status: 'active', isThrottled: false, isDeferred: false, isAcknowledged: false},
      ...{
        createdAt: new Date(),
        planStartAt: new Date(),
        durationMin: 60,
        timeZone: 'UTC',
        hourCycle: 'h23',
      },
      ...{
        pitch: 'PITCH',
        placeName: 'PLACE',
        actorName: 'NAME',
        groupName: 'GROUP',
        messageText: 'TEXT',
      },
      ...{goingCount: 7, minimumCount: 10},
    }),
  );
  return `${title}\n${body}`;
}

it.each(LANGUAGES)('has a distinct, complete text for every type and reason in %s', language => {
  const texts = Object.keys(NOTIFICATION_TYPES).flatMap(type => [
    ...new Set((VARIANTS[type] ?? [null]).map(variant => renderText(type, language, variant))),
  ]);

  expect(texts.filter(text => /notifications\.|{{| {2}/.test(text))).toEqual([]);
  expect(new Set(texts).size).toBe(texts.length);
});

it.each(['removed_from_plan', 'plan_removed', 'message_removed'])(
  'has no content of the plan in %s, which needs no access',
  type => {
    for (const language of LANGUAGES)
      expect(renderText(type, language)).not.toMatch(/PITCH|PLACE|NAME|TEXT/);
  },
);
