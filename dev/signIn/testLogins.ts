interface TestLogin {
  label: string;
  description: string;
  /** Returns the subject that identifies the account at the OIDC stand-in. */
  getSubject: () => string;
}

export const TEST_LOGINS: TestLogin[] = [
  { label: 'Sam Keller', description: 'A lifter with a year of history', getSubject: () => 'sam' },
  { label: 'Lena Marx', description: 'A trainer with six clients', getSubject: () => 'lena' },
  {
    label: 'New user',
    description: 'A new, empty account each time',
    getSubject: () => `new-${Date.now()}`,
  },
];
