import { accounts } from './accounts';
import { chat } from './chat';
import type { Feature } from './feature';
import { feed } from './feed';
import { metrics } from './metrics';
import { moderation } from './moderation';
import { orders } from './orders';

export const features: Feature[] = [accounts, feed, chat, moderation, orders, metrics];
