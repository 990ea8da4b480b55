{% from "pages/icons.html" import render_icon %}
<details class="panel home-screen">
  <summary class="panel-row">
    <span class="tile">{{ render_icon("phone") }}</span>
    <span class="summary-text">
      <strong>Add to Home Screen</strong>
      Keep your card one tap away
    </span>
    {{ render_icon("chevron") }}
  </summary>
  <h2>On iPhone</h2>
  <ol>
    <li>In Safari, tap Share {{ render_icon("share") }}. It may be in the ••• menu.</li>
    <li>Choose <strong>Add to Home Screen</strong>, then <strong>Add</strong>.</li>
    <li>Open your card from its new icon.</li>
  </ol>
  <h2>On Android</h2>
  <ol>
    <li>In Chrome, open the menu with three dots.</li>
    <li>Choose <strong>Add to Home screen</strong>.</li>
  </ol>
</details>
