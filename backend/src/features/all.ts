import { accounts } from './accounts';
import { chat } from './chat';
import type { Feature } from './feature';
import { feed } from './feed';
import { links } from './links';
import { media } from './media';
import { metrics } from './metrics';
import { moderation } from './moderation';
import { orders } from './orders';
import { parties } from './parties';
import { people } from './people';

export const features: Feature[] = [
  accounts,
  media,
  feed,
  people,
  parties,
  chat,
  links,
  moderation,
  orders,
  metrics,
];
