import { account } from './en/account';
import { activity } from './en/activity';
import { camera } from './en/camera';
import { chat } from './en/chat';
import { cities } from './en/cities';
import { common } from './en/common';
import { connection } from './en/connection';
import { dev } from './en/dev';
import { door } from './en/door';
import { feed } from './en/feed';
import { moderation } from './en/moderation';
import { notifications } from './en/notifications';
import { orders } from './en/orders';
import { parties } from './en/parties';
import { partyEditor } from './en/party-editor';
import { post } from './en/post';
import { profile } from './en/profile';
import { radar } from './en/radar';
import { report } from './en/report';
import { settings } from './en/settings';
import { share } from './en/share';
import { venue } from './en/venue';

export const en = {
  account,
  activity,
  camera,
  chat,
  cities,
  common,
  connection,
  dev,
  door,
  feed,
  moderation,
  notifications,
  orders,
  parties,
  partyEditor,
  post,
  profile,
  radar,
  report,
  settings,
  share,
  venue,
} as const;
