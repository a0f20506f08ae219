import { type ReactNode, useEffect, useState } from "react";

import { API_URL } from "./preview-network";

const POLL_INTERVAL_MS = 2000;

/** Polls a dev endpoint. Returns null while the server is unreachable or has no result. */
function useDevEndpoint<Body>(path: string): Body | null {
  const [body, setBody] = useState<Body | null>(null);

  useEffect(() => {
    function fetchBody(): void {
      fetch(`${API_URL}${path}`)
        .then((response) => (response.status === 200 ? response.json() : null))
        .then(setBody, () => setBody(null));
    }
    fetchBody();
    const intervalId = setInterval(fetchBody, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [path]);

  return body;
}

export function ServerControls(): ReactNode {
  const status = useDevEndpoint<{ has_road_network: boolean }>("/dev/status");
  const latestMail = useDevEndpoint<{ email: string; code: string }>(
    "/dev/mail/latest",
  );

  return (
    <>
      {status?.has_road_network === false && (
        <fieldset>
          <legend>Routes are samples</legend>
          <p>
            The server has no road network. Download the NSW extract that the
            README names, run <code>npm run map:build -- EXTRACT</code>, and
            restart.
          </p>
        </fieldset>
      )}
      <fieldset>
        <legend>Latest e-mail code</legend>
        <p>
          {latestMail
            ? `${latestMail.code} for ${latestMail.email}`
            : "None sent"}
        </p>
      </fieldset>
    </>
  );
}
