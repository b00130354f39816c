// The browser preview imports this module, so it imports nothing from the server.

interface TestLogin {
  label: string;
  email: string;
  password: string;
}

export const TEST_PASSWORD = 'vigenta-dev';

/** The invite code of Transportes Alba, until its reviewer replaces it. */
export const SAMPLE_INVITE_CODE = 'AB23CD45';

export const TEST_EMAILS = {
  approvedDriver: 'ana@example.com',
  nonCompliantDriver: 'ionut@example.com',
  selfEmployedDriver: 'manuel@example.com',
  newDriver: 'carmen@example.com',
  reviewer: 'marta@transportes-alba.example',
};

export const TEST_LOGINS: TestLogin[] = [
  { label: 'Ana Muñoz: approved driver', email: TEST_EMAILS.approvedDriver },
  { label: 'Ionuț Popescu: rejected and expired', email: TEST_EMAILS.nonCompliantDriver },
  { label: 'Manuel Ferreiro: self-employed', email: TEST_EMAILS.selfEmployedDriver },
  { label: 'Carmen Ruiz: no documents', email: TEST_EMAILS.newDriver },
  { label: 'Marta: reviewer at Transportes Alba', email: TEST_EMAILS.reviewer },
].map((login) => ({ ...login, password: TEST_PASSWORD }));
