import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { escapeHtml, sendPage } from './html-page';

/* What people agree to unless the operator sets their own. Keep both true to what the code does. */

interface LegalPage {
  title: string;
  sections: Record<string, string[]>;
}

const PAGES = {
  terms: {
    title: 'House rules',
    sections: {
      'To take part': [
        'You must be 18 or older, and not pretend to be someone else.',
        'Post only photos that you may share, and none of people who object.',
        'Tag what you really see, at the place where you are.',
        'No harassment, threats, hate, sexual content, spam or anything illegal. Do not use the app to follow anyone around.',
        'Sell tickets and tables only for parties that you may host.',
      ],
      'If someone breaks them': [
        'You can block anyone, and report any person, post, message or party.',
        'What several people report is hidden until a moderator has looked at it.',
        'Moderators remove content and ban accounts. Deleting an account does not end a ban.',
      ],
      'What is yours': [
        'Your photos and words stay yours. You let this server show them in the app until you delete them.',
        'If a party is cancelled, what you paid for it is refunded.',
      ],
    },
  },
  privacy: {
    title: 'What is stored',
    sections: {
      'This server keeps': [
        'Your email address or your id at a sign-in provider, your birth date and your gender. No other user sees these.',
        'Your name, username, profile photo and settings.',
        'Your posts, with their photo, tags, venue and time, and whether you were within reach of the venue. Photos are stored without their camera and location data.',
        'Your messages, reactions and how far you have read. They are not end-to-end encrypted.',
        'Your likes, friends, blocks, followed venues, RSVPs, parties, added venues, reports and recent activity.',
        'Your orders and when they were admitted. Card details go to the payment provider alone.',
        'Your sessions, and the tokens that let alerts reach your devices.',
        'Counters that limit abuse, such as which guest lists you opened that day. Those that go by your network address hold only a keyed hash of it.',
      ],
      'Your position': [
        'It is used to find what is near you and to verify a post, and is then dropped. A venue that you add keeps the position that you give it.',
      ],
      'Who sees what': [
        'Other users see your posts, and your name on them unless you hide it. Friends always see your name on them, and where you are out.',
        'Settings › Privacy decides who can find you, see that you are going, or message you.',
        'Hosts see who is going and who has ordered. Moderators see what is reported, and who made it.',
        'A shared link shows a party, a venue, a post’s venue and tags, or a findable profile’s name and photo to anyone.',
        'Whoever runs this server can read all that it stores. Its providers of mail, sign-in, payments and alerts get what their job needs. There are no ads or trackers.',
      ],
      'When you delete your account': [
        'Your profile, photos, posts, messages and friends are erased at once. Venues that you added stay, and so do your parties, cancelled or with a co-host.',
        'Paid orders and moderators’ records stay, without your name.',
        'A ban or an open report about you stays, with a keyed hash of your ways to sign in. Of a report, only the reason that was picked stays; its text is erased.',
        'A sign-in provider is not told. Remove this app in its settings too.',
        'Earlier backups hold your data until whoever runs this server deletes them.',
      ],
    },
  },
} satisfies Record<string, LegalPage>;

export function legalPageUrl(context: Context, name: keyof typeof PAGES): string {
  return `${context.publicUrl()}/api/legal/${name}`;
}

function toHtml({ title, sections }: LegalPage, contactEmail: string | undefined): string {
  const lists = Object.entries(sections).map(
    ([heading, lines]) =>
      `<h2>${heading}</h2><ul>${lines.map((line) => `<li>${line}</li>`).join('')}</ul>`,
  );
  const address = contactEmail && escapeHtml(contactEmail);
  const contact = address ? `<p>Questions: <a href="mailto:${address}">${address}</a></p>` : '';
  return `<article><h1>${title}</h1>${lists.join('')}${contact}</article>`;
}

export function serveLegalPages(api: FastifyInstance, { config }: Context): void {
  for (const [name, page] of Object.entries(PAGES)) {
    const html = toHtml(page, config.CONTACT_EMAIL);
    api.get(`/legal/${name}`, (_request, reply) => sendPage(reply, page.title, html));
  }
}
