export const account = {
  signIn: {
    headline: 'Where is the night happening?',
    pitch: 'Live photos from the bars and clubs around you, from the people who are there.',
    email: 'Email',
    emailPlaceholder: 'you@example.com',
    sendCode: 'Email me a code',
    continueWith: 'Continue with {{name}}',
    checkEmail: 'Check your email',
    sentTo: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    code: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    tookTooLong: 'That sign-in took too long and has run out. Try again.',
    changeEmail: 'Use another email',
  },
  legal: {
    accept: 'I accept the terms and the privacy policy',
    houseRules:
      'No harassment, hate or photos of people who object. Moderators remove such content and ban its authors.',
    terms: 'Terms',
    privacy: 'Privacy policy',
    contact: 'Contact us',
  },
  form: {
    title: 'Who is heading out?',
    subtitle: 'Others see your name and photo. Your birth date and gender stay private.',
    displayName: 'Display name',
    username: 'Username',
    usernameHint: 'Friends and co-hosts find you by it.',
    birthDate: 'Birth date',
    birthDateHint: 'You cannot change it later.',
    tooYoung: 'You must be 18 or older to use Nightlife.',
    gender: 'Gender',
    genders: {
      woman: 'Woman',
      man: 'Man',
      non_binary: 'Non-binary',
      prefer_not_to_say: 'Prefer not to say',
    },
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    continue: 'Continue',
    editTitle: 'Edit profile',
    saved: 'Profile saved',
  },
  banned: {
    title: 'Your account is banned',
    message:
      'A moderator found that it broke the rules. Nobody can see what you shared, and you cannot post, chat or buy.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out and lose what is unsent?',
    unsent_one: '{{count}} item has not been sent yet. Signing out discards it.',
    unsent_other: '{{count}} items have not been sent yet. Signing out discards them.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your profile, photos, posts, messages and friends are erased for good. Parties that you created pass to a co-host, or are cancelled and refunded.',
    unused_one:
      'You have {{count}} unused ticket or table order. You lose its QR code, and it is not refunded.',
    unused_other:
      'You have {{count}} unused ticket or table orders. You lose their QR codes, and they are not refunded.',
    unusedUnknown: 'Any unused tickets or tables are lost, and are not refunded.',
    confirm: 'Delete for good',
    done: 'Your account is deleted.',
  },
} as const;
