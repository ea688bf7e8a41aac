export const OWNER = { email: 'anna@example.com', name: 'Anna', role: 'Owner' };
export const MEMBER = { email: 'ben@example.com', name: 'Ben', role: 'Member' };
const INSTALLER = { email: 'ivo@example.com', name: 'Ivo', role: 'Installer, no home' };

export const TEST_LOGINS = [OWNER, MEMBER, INSTALLER];
