@page {
  size: A4;
  margin: 0;
}
/* Paper is white whatever the screen's theme, and scanners want dark on light. */
body {
  background: #fff;
  color: #000;
  print-color-adjust: exact;
}
main {
  gap: 3.5mm;
  width: 210mm;
  max-width: none;
  height: 296mm;
  padding: 12mm 14mm;
}
header {
  text-align: center;
}
h1 {
  font-size: 46pt;
  font-weight: 800;
  line-height: 1.1;
}
.site {
  font-size: 21pt;
  font-weight: 600;
  line-height: 1.25;
}
.code {
  flex: 1;
  min-height: 0;
}
.code svg {
  display: block;
  width: 100%;
  height: 100%;
}
ol {
  align-self: center;
  padding-left: 8mm;
  font-size: 14pt;
}
h2 {
  font-size: 13pt;
}
section {
  text-align: center;
}
/* Safety signs have fixed colours: blue for what must be done, green for where to go. */
.ppe ul {
  display: flex;
  justify-content: center;
  gap: 1mm;
  padding: 1.5mm 0 0;
  list-style: none;
}
.ppe li {
  flex: 0 1 30mm;
  font-size: 10pt;
  line-height: 1.2;
  overflow-wrap: normal;
}
.ppe svg {
  display: block;
  width: 20mm;
  height: 20mm;
  margin: 0 auto 1mm;
  padding: 3mm;
  overflow: visible;
  border-radius: 50%;
  background: #005387;
  fill: #fff;
  fill-rule: evenodd;
}
.assembly {
  padding: 2.5mm 6mm 3.5mm;
  border-radius: 4mm;
  background: #17703f;
  color: #fff;
}
.assembly p {
  font-size: 18pt;
  font-weight: 700;
  line-height: 1.2;
}
footer {
  padding: 3mm 5mm;
  border: 0.7mm solid;
  border-radius: 4mm;
  font-size: 12pt;
}
