{# A file that is opened from disk, so the font, styles and codes are all inline. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Table card · {{ location.name }}</title>
    <style>
      @font-face {
        font-family: 'Plus Jakarta Sans';
        src: url('data:font/ttf;base64,{{ font_base64 }}');
        font-weight: 200 800;
      }
      @page { size: A5 landscape; margin: 8mm; }
      body {
        display: flex;
        flex-direction: column;
        width: 192mm;
        min-height: 128mm;
        margin: 0 auto;
        color: #273060;
        font: 400 10.5pt/1.35 'Plus Jakarta Sans', sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
        print-color-adjust: exact;
      }
      @media screen { body { margin-top: 8mm; } }
      h1 {
        margin: 0;
        padding: 6mm;
        border-radius: 6mm 6mm 0 0;
        background: linear-gradient(135deg, #3f46c8, #4350d8, #2673cc);
        color: #ffffff;
        font-size: 22pt;
        line-height: 1.2;
      }
      main {
        display: flex;
        flex: 1;
        padding: 6mm 0 3mm;
        border: 0.4mm solid #b9c3e6;
        border-top: 0;
        border-radius: 0 0 6mm 6mm;
      }
      section { display: flex; flex: 1; flex-direction: column; align-items: center; padding: 0 8mm; }
      section + section { border-left: 0.3mm solid #e1e7f6; }
      h2 { margin: 0 0 1.5mm; color: #1f2757; font-size: 16pt; }
      p { flex: 1; margin: 0; text-wrap: balance; }
      img { width: 62mm; height: 62mm; }
      strong { margin-bottom: 2mm; color: #4350d8; }
    </style>
  </head>
  <body>
    <h1>{{ location.name }}</h1>
    <main>
      <section>
        <h2>How was your visit?</h2>
        <p>Tell our team privately. We read every message.</p>
        <img src="{{ feedback_qr_code }}" alt="QR code of the feedback page" />
        <strong>Scan to write to us</strong>
      </section>
      {% if card %}
        <section>
          <h2>Collect stamps</h2>
          <p>{{ card.stamps_required }} stamps: {{ card.reward_name }}</p>
          <img src="{{ join_qr_code }}" alt="QR code of the stamp card" />
          <strong>Scan to get your card</strong>
        </section>
      {% endif %}
    </main>
  </body>
</html>
