import { MEMBER } from '@roomtide/dev/demo/people';

const GUEST = 'clara@example.com';

export const household = {
  legs: {
    async people(phone) {
      await phone.signIn();
      await phone.openTab('More', 'Household', 'Invite someone');
      await phone.type('Their e-mail address', GUEST);
      await phone.shot('invite');
      await phone.tap('Send invitation');
      await phone.sheet(GUEST, 'invitation');
      await phone.sheet(MEMBER.name, 'member');
      await phone.shot('household');
    },

    async invited(phone) {
      await phone.signIn(GUEST);
      await phone.see('Join Elm Street');
      await phone.shot('invited');
    },

    async account(phone) {
      await phone.signIn();
      await phone.openTab('More', 'Account');
      await phone.shot('account');
      await phone.sheet('Your name', 'change-name');
      await phone.sheet('Delete this home', 'delete-home');
      await phone.screen('Time zone', 'time-zone');
      await phone.screen('What data is kept', 'data-kept');
      await phone.tap('Delete account');
      await phone.shot('delete-account');
      await phone.sheet('Transfer', 'new-owner');
    },
  },
};
