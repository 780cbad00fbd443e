import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints, type Message, type Plan} from '@nowish/contract';
import {generateEmail} from '../auth/authFlow';
import {buildPlanInput, createTestPlan, createTestUser, waitUntil} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';
import {ChatClient} from './ChatClient';
import type {Cluster} from './Cluster';
import {RetryingClient, type Attempt} from './RetryingClient';

const SENDER_COUNT = 6;
const CONTENDER_COUNT = 8;
const MAX_REMOVAL_COUNT = 30;
const MAX_STEP_COUNT = 1000;
// Each interval keeps its account under the rate limit.
const INTERVALS_MS = {message: 160, rsvp: 260, post: 520, removal: 700, signIn: 500, upload: 500};
export const CONTENDED_CAPACITY = 3;

/** Concurrent users, with a record of every write that the cluster acknowledged to them. */
export class Workload {
  readonly attempts: Attempt[] = [];
  readonly errors: unknown[] = [];
  readonly senders: ChatClient[] = [];
  readonly messages: Message[] = [];
  readonly goingUserIds = new Set<string>();
  readonly observedGoingCounts: number[] = [];
  readonly cancelledPlanIds: string[] = [];
  readonly removals: {devices: ChatClient[]; lastSequenceNumber: number}[] = [];
  readonly challenges: {email: string; challengeId: string}[] = [];
  readonly photoUrls: string[] = [];
  chatPlan!: Plan;
  contendedPlan!: Plan;
  private readonly stepCounts: number[] = [];
  private readonly loops: Promise<void>[] = [];
  private isStopping = false;

  constructor(readonly cluster: Cluster) {}

  async start() {
    const host = await this.createMember();
    this.chatPlan = await createTestPlan(host);
    this.contendedPlan = await createTestPlan(host, {capacity: CONTENDED_CAPACITY});
    this.goingUserIds.add(host.id);
    await Promise.all([
      ...Array.from({length: SENDER_COUNT}, () => this.startSender()),
      ...Array.from({length: CONTENDER_COUNT}, () => this.startContender()),
      this.startPoster(),
    ]);
    this.repeatStep(INTERVALS_MS.removal, () => this.removeNewMember(host));
    this.repeatStep(INTERVALS_MS.signIn, () => this.requestCode());
    this.repeatStep(INTERVALS_MS.upload, async () => {
      this.photoUrls.push(await uploadTestPhoto(await this.createMember()));
    });
  }

  /** Resolves when every user has started and completed a further step. */
  async waitForProgress() {
    const initialCounts = [...this.stepCounts];
    await waitUntil(() => {
      if (this.errors.length > 0) throw this.errors[0];
      return this.stepCounts.every((count, index) => count >= initialCounts[index] + 2);
    }, 90_000);
  }

  async stop() {
    this.isStopping = true;
    await Promise.all(this.loops);
  }

  async close() {
    await this.stop();
    for (const client of [...this.senders, ...this.removals.flatMap(({devices}) => devices)]) {
      client.close();
    }
  }

  private async createMember() {
    const user = await createTestUser(this.cluster.server);
    const client = new RetryingClient(this.cluster, this.attempts, await user.getAccessToken());
    return Object.assign(client, {id: user.id});
  }

  private repeatStep(intervalMs: number, runStep: () => Promise<void>) {
    const index = this.stepCounts.push(0) - 1;
    const runLoop = async () => {
      while (!this.isStopping && this.stepCounts[index] < MAX_STEP_COUNT) {
        await runStep();
        this.stepCounts[index]++;
        await sleep(intervalMs);
      }
    };
    this.loops.push(runLoop().catch(error => void this.errors.push(error)));
  }

  private async startSender() {
    const member = await this.createMember();
    const params = {planId: this.chatPlan.id};
    await member.fetchBody(endpoints.joinPlan, {params});
    const sender = new ChatClient(member, params);
    this.senders.push(sender);
    this.repeatStep(INTERVALS_MS.message, async () => {
      await sender.synchronize();
      this.messages.push(await sender.sendText(randomUUID()));
    });
  }

  private async startContender() {
    const member = await this.createMember();
    const params = {planId: this.contendedPlan.id};
    this.repeatStep(INTERVALS_MS.rsvp, async () => {
      const endpoint = this.goingUserIds.delete(member.id)
        ? endpoints.leavePlan
        : endpoints.joinPlan;
      const {body} = await member.call(endpoint, {params});
      if (body.rsvpState !== 'going') return;
      this.goingUserIds.add(member.id);
      this.observedGoingCounts.push(body.goingCount, body.attendees.length, this.goingUserIds.size);
    });
  }

  private async startPoster() {
    const member = await this.createMember();
    this.repeatStep(INTERVALS_MS.post, async () => {
      const body = buildPlanInput(this.cluster.server);
      const {id: planId} = await member.fetchBody(endpoints.createPlan, {body});
      await member.fetchBody(endpoints.cancelPlan, {params: {planId}});
      this.cancelledPlanIds.push(planId);
    });
  }

  /** After a disconnection, each removed member tries to rejoin the room and to read its history. */
  private async removeNewMember(host: RetryingClient) {
    await Promise.all(
      this.removals.flatMap(({devices}) => devices.map(device => device.synchronize())),
    );
    if (this.removals.length === MAX_REMOVAL_COUNT) return;
    const member = await this.createMember();
    const params = {planId: this.chatPlan.id};
    await member.fetchBody(endpoints.joinPlan, {params});
    const devices = [new ChatClient(member, params), new ChatClient(member, params)];
    await Promise.all(devices.map(device => device.synchronize()));
    await host.fetchBody(endpoints.removeAttendee, {params: {...params, userId: member.id}});
    const page = await host.fetchBody(endpoints.listMessages, {params, query: {limit: 1}});
    this.removals.push({devices, lastSequenceNumber: page.latestSequenceNumber});
  }

  private async requestCode() {
    const email = generateEmail();
    const guest = new RetryingClient(this.cluster, this.attempts);
    const {challengeId} = await guest.fetchBody(endpoints.startAuth, {
      body: {email, intent: 'signUp'},
    });
    this.challenges.push({email, challengeId});
  }
}
