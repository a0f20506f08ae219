import { type ReactNode, useEffect, useState } from "react";

import { API_URL } from "./preview-network";

const POLL_INTERVAL_MS = 2000;

interface ServerStatus {
  has_road_network: boolean;
  latest_mail: { email: string; code: string } | null;
}

/** Polls the dev server. Returns null while it is unreachable. */
function useServerStatus(): ServerStatus | null {
  const [status, setStatus] = useState<ServerStatus | null>(null);

  useEffect(() => {
    function fetchStatus(): void {
      fetch(`${API_URL}/dev/status`)
        .then((response) => response.json())
        .then(setStatus, () => setStatus(null));
    }
    fetchStatus();
    const intervalId = setInterval(fetchStatus, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return status;
}

export function ServerControls(): ReactNode {
  const status = useServerStatus();
  const latestMail = status?.latest_mail;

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
