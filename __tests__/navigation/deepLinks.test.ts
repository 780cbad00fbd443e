import fc from 'fast-check';
import {parseDeepLink} from '../../src/navigation/deepLinks';

const API_URL = 'https://nowish.test';
const planId = '0b0e7a52-5c1d-4a0f-9f43-6f1c1f6a7a11';

it.each([
  [`nowish://plans/${planId}`, 'PlanDetail', {planId}],
  [`NOWISH://plans/${planId.toUpperCase()}/`, 'PlanDetail', {planId}],
  [`nowish://plans/${planId}?action=leave`, 'PlanDetail', {planId, action: 'leave'}],
  [`nowish://plans/${planId}/chat`, 'Chat', {planId}],
  [`${API_URL}/p/${planId}?utm_source=a%20b#top`, 'PlanDetail', {planId}],
])('parses %s', (url, name, params) => {
  expect(parseDeepLink(url, API_URL)).toEqual({name, params});
});

it.each(['', '/', '.', ')', ').', '/.'])('parses each share link with the suffix %j', suffix => {
  const token = 'k7Qm2xVb9TfLw4RzH8cN3g';
  const parsePath = path => parseDeepLink(API_URL + path + suffix, API_URL);

  expect(parsePath(`/p/${planId}`)).toEqual({name: 'PlanDetail', params: {planId}});
  expect(parsePath(`/p/${planId}/chat`)).toEqual({name: 'Chat', params: {planId}});
  expect(parsePath(`/g/${planId}`)).toEqual({name: 'Group', params: {groupId: planId}});
  expect(parsePath(`/i/${token}`)).toEqual({name: 'Invitation', params: {token}});
});

it.each([
  `https://nowish.test.example.com/p/${planId}`,
  'nowish://plans/1',
  'nowish://plans/%E0%A4%A',
  'nowish://',
])('rejects %s', url => {
  expect(parseDeepLink(url, API_URL)).toBeUndefined();
});

it('rejects arbitrary paths without throwing', () => {
  fc.assert(
    fc.property(fc.string(), path => {
      expect(parseDeepLink(`nowish://plans/${path}`, API_URL)).toBeUndefined();
    }),
    {seed: 4},
  );
});
