import {randomUUID} from 'node:crypto';
import {endpoints, HOUR_MS, type Audience} from '@nowish/contract';
import {encodeGeohash} from '../../src/db/geography';
import {createGroupWithMembers, fetchLinkToken} from '../moderation/moderationRequests';
import {connectRecorder, type SocketRecorder} from '../realtime/SocketRecorder';
import {
  createTestPlan,
  createTestUser,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../support';
import {AccessModel, HOST} from './AccessModel';
import {CookieClient} from './CookieClient';

const USER_COUNT = 7;
const GROUP_MEMBERS = [1, 2];
const INVITEE = 3;

/** One plan with its group, its predecessor and seven connected users, beside a model of their access. */
export class AccessScenario {
  readonly users: TestUser[] = [];
  readonly browsers: CookieClient[] = [];
  readonly recorders: SocketRecorder[] = [];
  readonly history: string[] = [];
  readonly params = {planId: '', groupId: '', token: '', userId: ''};
  /** For each edit, the values that it introduced, by the access level that may see them. */
  readonly secrets: {full: string[]; summary: string[]}[] = [];
  readonly senderIndexesByText = new Map<string, number>();
  readonly model: AccessModel;

  constructor(
    readonly server: TestServer,
    readonly center: {lat: number; lng: number},
    audience: Audience,
  ) {
    this.model = new AccessModel(audience, new Set(GROUP_MEMBERS), new Set([INVITEE]));
    this.history.push(audience);
  }

  async setUp() {
    const {server, center, users, params} = this;
    while (users.length < USER_COUNT) {
      const nearbyAlert = {categories: ['coffee'], radiusKm: 10};
      const user = await createTestUser(server, {lastLocation: center, nearbyAlert});
      const recorder = await connectRecorder(user);
      await recorder.emitEvent('subscribe_area', center);
      users.push(user);
      this.recorders.push(recorder);
      this.browsers.push(new CookieClient(server, user.id, user.email));
    }
    const host = users[HOST];
    params.userId = host.id;
    params.groupId = (
      await createGroupWithMembers(
        host,
        GROUP_MEMBERS.map(index => users[index]),
      )
    ).id;

    const previousPlan = await createTestPlan(host, {attendees: [users[INVITEE]]});
    await host.fetchBody(endpoints.cancelPlan, {params: {planId: previousPlan.id}});
    const plan = await createTestPlan(host, {
      ...this.createSecrets(),
      audience: this.model.audience,
      groupId: params.groupId,
      previousPlanId: previousPlan.id,
      startAt: server.clock.getTimestamp(HOUR_MS / 2),
    });
    params.planId = plan.id;
    await this.refreshToken();
    for (const recorder of this.recorders)
      await recorder.emitEvent('subscribe_plans', {planIds: [plan.id]});
  }

  /** A removal may have reset the link. */
  async refreshToken() {
    const token = await fetchLinkToken(this.users[HOST], {planId: this.params.planId});
    if (token !== this.params.token) this.model.linkHolders.clear();
    this.params.token = token;
  }

  private createSecrets() {
    const offset = 0.001237 * (this.secrets.length + 1) + 0.0000003;
    const place = {
      name: `Venue ${randomUUID()}`,
      lat: Number((this.center.lat + offset).toFixed(7)),
      lng: Number((this.center.lng + offset).toFixed(7)),
    };
    const pitch = `Pitch ${randomUUID()}`;
    this.secrets.push({
      full: [...Object.values(place).map(String), encodeGeohash(place)],
      summary: [pitch],
    });
    return {place, pitch};
  }

  /** Replaces every secret, so that no user can know one from an earlier access level. */
  async replaceSecrets() {
    const {users, params, model} = this;
    const body = this.createSecrets();
    const fullSecrets = this.secrets.at(-1)!.full;
    for (const [index, user] of users.entries()) {
      if (!model.isGoing(index)) continue;
      const message = await this.recorders[index].sendText(
        {id: params.planId},
        `Message ${randomUUID()}`,
      );
      fullSecrets.push(message.text!);
      this.senderIndexesByText.set(message.text!, index);
      if (index === HOST)
        await user.fetchBody(endpoints.pinMessage, {params, body: {messageId: message.id}});
    }
    await users[HOST].fetchBody(endpoints.updatePlan, {params, body});
  }

  /** Resolves once the last edit has been delivered, to each user who may see it. */
  async waitForDelivery() {
    const [pitch] = this.secrets.at(-1)!.summary;
    for (const [index, recorder] of this.recorders.entries()) {
      if (this.model.getAccessLevel(index) !== 'none')
        await waitUntil(() =>
          JSON.stringify(recorder.getPayloads('plans_changed')).includes(pitch),
        );
    }
    for (const recorder of this.recorders) await recorder.flushEvents();
  }
}
