import { type ReactNode, useState } from "react";

import { FakePlatformSignIn } from "@/dev/fakes/fake-platform-sign-in";

import { ChoiceControl } from "./choice-control";

const EMAILS_BY_LABEL = {
  "Rider 1": "rider1@example.com",
  "Rider 2": "rider2@example.com",
  "Sample rider": "sample@example.com",
};

export const previewPlatformSignIn = new FakePlatformSignIn(
  EMAILS_BY_LABEL["Rider 1"],
);

export function TestLoginControls(): ReactNode {
  const [selectedEmail, setSelectedEmail] = useState(
    previewPlatformSignIn.email,
  );
  return (
    <ChoiceControl
      legend="Apple test login"
      valuesByLabel={EMAILS_BY_LABEL}
      selectedValue={selectedEmail}
      onSelect={(email) => {
        previewPlatformSignIn.email = email;
        setSelectedEmail(email);
      }}
    />
  );
}
