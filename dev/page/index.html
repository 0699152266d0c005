<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Stagehop preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <script>
      // A wide window loads this page again in a phone-sized frame, whose app fills the panel.
      if (window.innerWidth >= 760) {
        document.body.className = 'wide';
        document.body.innerHTML = '<iframe title="Stagehop"></iframe><aside id="panel"></aside>';
        document.querySelector('iframe').src = location.href;
      } else {
        document.body.innerHTML = '<div id="root"></div>';
        const script = document.createElement('script');
        script.src = '/dev/index.bundle?platform=web';
        document.head.append(script);
      }
    </script>
  </body>
</html>
