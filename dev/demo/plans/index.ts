import {COFFEE_PLANS} from './coffee';
import {NIGHTLIFE_PLANS} from './nightlife';
import {OTHER_PLANS} from './other';
import {SPORTS_PLANS} from './sports';

export {PAST_PLANS} from './past';
export const LIVE_PLANS = [...COFFEE_PLANS, ...NIGHTLIFE_PLANS, ...OTHER_PLANS, ...SPORTS_PLANS];
