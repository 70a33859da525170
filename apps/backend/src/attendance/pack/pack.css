@page {
  size: A4;
  margin: 14mm;
}
/* Paper is white whatever the screen's theme, and signatures are dark ink. */
:root {
  color-scheme: light;
}
body {
  background: #fff;
  color: #000;
  font-size: 10pt;
  line-height: 1.35;
}
main {
  display: block;
  max-width: 190mm;
}
@media print {
  main {
    padding: 0;
  }
}
h1 {
  font-size: 18pt;
}
h2 {
  font-size: 13pt;
}
h3 {
  margin-top: 3mm;
  font-size: 10pt;
}
h2,
h3 {
  break-after: avoid;
}
.subject {
  font-size: 13pt;
}
.small {
  font-size: 8.5pt;
}
.register {
  width: 100%;
  margin-top: 5mm;
  border-collapse: collapse;
  table-layout: fixed;
}
th,
td {
  padding: 1.5mm 3mm 1.5mm 0;
  border-bottom: 0.2mm solid #888;
  text-align: left;
  vertical-align: top;
}
th {
  border-bottom: 0.5mm solid;
}
th:nth-child(2),
th:nth-child(3) {
  width: 15%;
}
th:nth-child(4) {
  width: 30%;
}
tr,
ol {
  break-inside: avoid;
}
img {
  display: block;
  width: 100%;
  height: 12mm;
  object-fit: contain;
  object-position: left;
}
section {
  margin-top: 8mm;
}
ol {
  padding-left: 5mm;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6mm;
}
.agreement {
  white-space: pre-wrap;
}
