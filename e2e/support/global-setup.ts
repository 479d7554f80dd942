import { embeddedTemplate } from '../../backend/test/support/setup/template';

export default async function setup() {
  process.env.TEMPLATE_DIR = await embeddedTemplate();
}
