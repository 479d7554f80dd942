import type { Logger } from 'pino';
import { inTime, loadOperatorModule } from '../operator-module';
import { pushOutcome, type PushSender } from './push-sender';

const SETTING = 'PUSH_MODULE';

export async function loadPushSender(path: string, log: Logger): Promise<PushSender> {
  const sender = await loadOperatorModule<PushSender>(SETTING, path, ['send'], log);
  return { send: async (push) => pushOutcome.parse(await inTime(SETTING, sender.send(push))) };
}
