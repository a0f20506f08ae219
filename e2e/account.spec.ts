import {
  callApi,
  createRider,
  createUniqueEmail,
  launchSignedIn,
  requestEmailCode,
  signInWithEmailCode,
} from "./support/account";
import { runSql } from "./support/database";
import { pressButton } from "./support/preview";
import { findRoutes } from "./support/routes";
import { expect, test } from "./support/test";
import { createRideFixture } from "../tests/support/ride-fixtures";

/** Returns the name and content of every stored value and file. */
function readLocalData(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open("keyval-store"));
    const files = database.transaction("keyval").objectStore("keyval");
    const [paths, blobs] = await Promise.all(
      [files.getAllKeys(), files.getAll()].map(getResult),
    );
    const contents = await Promise.all(blobs.map((blob) => blob.text()));
    return [...Object.entries(localStorage).flat(), ...paths, ...contents];
  });
}

async function findLocalData(page, pattern) {
  return (await readLocalData(page)).filter((text) => pattern.test(text));
}

/** Returns the tables that have a row of `riderId`. */
function listTablesOfRider(riderId) {
  const output = runSql(
    `SELECT format('SELECT %L FROM %I WHERE %I = %L LIMIT 1', table_name, table_name, column_name, :'riderId')
     FROM information_schema.columns
     WHERE table_schema = 'public' AND (column_name = 'user_id' OR (table_name, column_name) = ('users', 'id'))
     \\gexec`,
    { riderId },
  );
  return output.split("\n").filter(Boolean);
}

test("an e-mail code starts a session that survives a relaunch", async ({
  page,
}) => {
  const email = createUniqueEmail();
  await page.goto("/profile");
  await pressButton(page, "Sign in");

  await signInWithEmailCode(page, ` ${email.toUpperCase()}`);
  await page.goto("/profile");

  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await expect(page.getByText("All rides backed up")).toBeVisible();
});

test("a guest's route is still attached after sign-in and the first-ride questions", async ({
  page,
}) => {
  await page.goto("/");
  await findRoutes(page, "Parramatta");
  await pressButton(page, "Ride this route");

  await signInWithEmailCode(page);
  await pressButton(page, "Let’s ride");

  await expect(
    page.getByRole("tab", { name: "Record", selected: true }),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Remove route" }),
  ).toBeVisible();
});

test("a guest who opens a link to Record reaches it after sign-in", async ({
  page,
}) => {
  const rider = await createRider(page);
  await page.goto("/record");

  await signInWithEmailCode(page, rider.email);

  await expect(
    page.getByRole("tab", { name: "Record", selected: true }),
  ).toBeVisible();
});

test("the correct code is refused after five wrong ones", async ({ page }) => {
  await page.goto("/sign-in");
  const code = await requestEmailCode(page, createUniqueEmail());
  const codeInput = page.getByLabel("6-digit code");
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await codeInput.fill(code === "000000" ? "111111" : "000000");
    await expect(page.getByText("Code not valid")).toBeVisible();
  }

  await codeInput.fill(code);

  await expect(page.getByText("Too many attempts")).toBeVisible();
});

test("profile edits reach PostgreSQL", async ({ page }) => {
  const rider = await launchSignedIn(page, { url: "/profile" });

  await page.getByRole("button", { name: "Weight" }).click();
  await page.getByLabel("Weight in kilograms").fill("72,5");
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Ability" }).click();
  await page.getByRole("radio", { name: "Confident" }).click();
  await page.getByRole("radio", { name: "Miles" }).click();

  await expect
    .poll(() =>
      runSql(
        "SELECT weight_kg, ability, units FROM profiles WHERE user_id = :'id'",
        { id: rider.id },
      ),
    )
    .toBe("72.5|confident|mi");
});

test("account deletion leaves no rows and no local data", async ({ page }) => {
  const rider = await createRider(page);
  const ride = createRideFixture();
  await callApi(page, rider, `PUT /rides/${ride.id}`, {
    ...ride,
    updated_at: ride.ended_at,
  });
  await launchSignedIn(page, { rider, url: "/profile" });
  await expect(page.getByText("All rides backed up")).toBeVisible();
  const riderDataPattern = new RegExp(`${rider.id}|${rider.email}|${ride.id}`);
  expect(listTablesOfRider(rider.id)).toContain("rides");
  expect(await findLocalData(page, new RegExp(ride.id))).not.toEqual([]);

  await pressButton(page, "Delete account");
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await pressButton(page, "Delete forever");

  await expect(page.getByText("Account deleted")).toBeVisible();
  expect(listTablesOfRider(rider.id)).toEqual([]);
  expect(await findLocalData(page, riderDataPattern)).toEqual([]);
});
