<!doctype html>
<html lang="en-AU">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Wattleway sign-in code</title>
  </head>
  <body style="margin: 0; padding: 24px; background: #eaf0ec; color: #16302a; font: 16px/1.5 system-ui, Arial, sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 32px; border-radius: 16px; background: #ffffff">
      <p style="margin: 0; color: #006b4f; font-size: 18px; font-weight: 700">Wattleway</p>
      <h1 style="margin: 16px 0; font-size: 24px">Your sign-in code</h1>
      <p style="margin: 0; padding: 16px; border-radius: 12px; background: #ddf0e4; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">$code</p>
      <p>Enter it in the app within $lifetime_minutes minutes. It works once.</p>
      <p style="margin: 0; color: #526058; font-size: 14px">
        If you didn't ask for this code, you can ignore this email. Don't share the code with anyone.
      </p>
    </div>
  </body>
</html>
