<details class="card">
  <summary>Simulate an incoming message or call</summary>
  <form id="inbound" class="stack" style="margin-top: 16px">
    <label class="field"><span class="field-label">Workspace</span>
      <select class="input" name="workspaceId">
        {% for workspace in workspaces %}<option value="{{ workspace.id }}">{{ workspace.name }}</option>{% endfor %}
      </select>
    </label>
    <label class="field"><span class="field-label">Channel</span>
      <select class="input" name="channel">
        <option value="sms">Text</option>
        <option value="email">Email</option>
        <option value="ig">Instagram</option>
        <option value="fb">Facebook</option>
        <option value="call">Missed call</option>
        <option value="voicemail">Voicemail</option>
      </select>
    </label>
    <label class="field"><span class="field-label">From (phone number, email address or username)</span><input class="input" name="from" value="+12025550141" required></label>
    <label class="field"><span class="field-label">Sender’s name (email, Instagram and Facebook)</span><input class="input" name="name"></label>
    <label class="field"><span class="field-label">Subject (email)</span><input class="input" name="subject"></label>
    <label class="field"><span class="field-label">Message</span><textarea class="input" name="body" rows="3"></textarea></label>
    <label class="option"><input type="checkbox" name="hasImage" value="true">Attach a photo (email, Instagram and Facebook)</label>
    <button class="button">Deliver to the Inbox</button>
    <p id="inbound-result" class="banner" role="status" hidden></p>
  </form>
</details>
<script>
  document.querySelector('#inbound').addEventListener('submit', async (event) => {
    event.preventDefault();
    const response = await fetch('/dev/inbound', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(new FormData(event.target))),
    });
    const result = document.querySelector('#inbound-result');
    result.textContent = response.ok ? 'Delivered. Look in the app’s Inbox.' : (await response.json()).message;
    result.classList.toggle('error', !response.ok);
    result.hidden = false;
  });
</script>
