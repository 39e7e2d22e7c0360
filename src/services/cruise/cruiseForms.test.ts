import { inviteFormSchema } from './cruiseForms';

it.each([
  [' k7m-2qx ', 'K7M2QX'],
  ['K7M 2QX', 'K7M2QX'],
  ['Join "Run" on Hoodpin with the code K7M2QX: hoodpin://join/K7M2QX', 'K7M2QX'],
  ['K7M2Q', undefined],
  ['K7M2QO', undefined],
])('reads the invite code %j as %s', (inviteCode, expectedCode) => {
  expect(inviteFormSchema.safeParse({ inviteCode }).data?.inviteCode).toBe(expectedCode);
});
