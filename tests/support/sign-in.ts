import { FAKE_EMAIL, FAKE_EMAIL_CODE } from "./fake-api";

/** Signs in to the fake API, applies `profile`, and returns the rider after a complete sync. */
export async function signIn(
  core,
  { email = FAKE_EMAIL, profile = undefined } = {},
) {
  await core.ready;
  await core.session.signInWithEmailCode(email, FAKE_EMAIL_CODE);
  const { rider } = core.session.store.getState();
  if (profile) await rider.profile.updateProfile(profile);
  await rider.sync.syncNow();
  return rider;
}
