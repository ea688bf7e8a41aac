/** These are promises: change them, and docs/household.md, with whatever the server stores. */
export const DATA_KEPT = {
  'About you': [
    {
      topic: 'person',
      title: 'Name and e-mail address',
      subtitle:
        'Seen by your household, and by anyone you invite. Kept until you delete your account.',
    },
    {
      topic: 'presence',
      title: 'Whether you are at home',
      subtitle:
        'Only if you turn on geofencing, and only the latest “home” or “away” with its time. Never where you are.',
    },
    {
      topic: 'notifications',
      title: 'Notifications',
      subtitle: 'For two years, or until you delete them or leave the home.',
    },
    {
      topic: 'phone',
      title: 'On your phone',
      subtitle: 'Your sign-in, and a copy of your homes to show offline. Signing out clears both.',
    },
  ],
  'About a home': [
    {
      topic: 'home',
      title: 'Rooms, schedules and location',
      subtitle: 'Until the home is deleted. That also deletes everything else in this group.',
    },
    {
      topic: 'climate',
      title: 'Room climate',
      subtitle:
        'Temperatures, humidity, running time, open windows and the reason for each target, such as Away. For two years.',
    },
    {
      topic: 'meter',
      title: 'Meter readings and prices',
      subtitle: 'Without who typed them, until someone deletes them.',
    },
    {
      topic: 'modes',
      title: 'Past modes',
      subtitle:
        'With who started them. Those started by geofencing name nobody, and go after a week.',
    },
    {
      topic: 'invitations',
      title: 'Invitations',
      subtitle: 'The invited address, until there is an answer. Two weeks at most.',
    },
    {
      topic: 'support',
      title: 'Support codes',
      subtitle: 'Who used one, for 90 days after it ends.',
    },
  ],
  'Shared with others': [
    {
      topic: 'weather',
      title: 'The weather service',
      subtitle: 'The home’s area, to about a kilometre.',
    },
    {
      topic: 'support',
      title: 'An installer you let in',
      subtitle: 'Rooms and devices. No members, location or holidays, nor who is at home.',
    },
    {
      topic: 'voice',
      title: 'A voice assistant you link',
      subtitle: 'The names and climate of your rooms, when it asks.',
    },
    {
      topic: 'crashes',
      title: 'Crash reports',
      subtitle:
        'Google’s Crashlytics gets the error and details of the phone, without your name or e-mail address.',
    },
  ],
} as const;
