<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your sign-in code</title>
  <style>
    body { margin: 0; padding: 32px 16px; background: #F4F6FA; color: #0F172A; font: 16px/1.5 -apple-system, "Segoe UI", Helvetica, Arial, sans-serif; }
    .card { max-width: 420px; margin: 0 auto; padding: 32px 24px; background: #FFFFFF; border: 1px solid #E2E8F0; border-radius: 16px; text-align: center; }
    h1 { margin: 0; font-size: 20px; }
    .code { margin: 20px 0; padding: 14px; background: #EEF2F7; border-radius: 12px; font-size: 32px; font-weight: 700; letter-spacing: 8px; }
    .note { margin: 0; color: #475569; font-size: 14px; }
  </style>
</head>
<body>
  <div class="card">
    <h1>Sign in to {{ product_name }}</h1>
    <p class="code">{{ code }}</p>
    <p class="note">This code works once, for {{ lifetime_minutes }} minutes. If you didn’t ask for it, you can ignore this email.</p>
  </div>
</body>
</html>
