<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Pitchloom</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/upload.css" />
    <script type="module" src="/upload.js"></script>
  </head>
  <body>
    <header>
      <img src="/icon.svg" alt="" width="32" height="32" />
      <strong>Pitchloom</strong>
      <span id="connected-badge" class="badge" data-text="connected" hidden></span>
    </header>

    <main>
      <h1 data-text="title"></h1>
      <p class="secondary" data-text="privacy"></p>

      <form id="code-form" class="card panel" hidden>
        <span class="tile">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="6.5" y="2.5" width="11" height="19" rx="2.5" />
            <path d="M10.5 18h3" />
          </svg>
        </span>
        <label for="code" data-text="codeLabel"></label>
        <input
          id="code"
          inputmode="numeric"
          autocomplete="off"
          pattern="\d{6}"
          placeholder="······"
          aria-describedby="code-error"
          required
        />
        <p id="code-error" role="alert"></p>
        <button id="connect" class="filled" data-text="connect"></button>
      </form>

      <section id="drop-zone" class="card panel" hidden>
        <span class="tile">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M12 15V4m-4.5 4.5L12 4l4.5 4.5M4 14v4a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-4" />
          </svg>
        </span>
        <h2 data-text="dropTitle"></h2>
        <p class="secondary" data-text="dropDetail"></p>
        <button id="choose" class="filled" data-text="choose"></button>
        <input id="file-input" type="file" multiple hidden />
      </section>

      <section id="file-section" hidden>
        <h3 class="secondary" data-text="files"></h3>
        <ul id="file-list" class="card"></ul>
      </section>
    </main>

    <template id="file-row">
      <li>
        <span class="tile">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path class="note-icon" d="M13 17V4h5v2.5h-5M13 17a3 3 0 1 1-6 0 3 3 0 0 1 6 0" />
            <path class="sent-icon" d="m5 12.5 4.5 4.5L19 7.5" />
            <path class="failed-icon" d="M12 7.5v5m0 4v0M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0" />
          </svg>
        </span>
        <div>
          <p class="name"></p>
          <p class="detail secondary"></p>
        </div>
        <button class="outlined"></button>
        <progress value="0"></progress>
      </li>
    </template>
  </body>
</html>
