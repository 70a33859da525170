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
  gap: 2.5mm;
  width: 210mm;
  max-width: none;
  height: 296mm;
  padding: 10mm 12mm;
}
header {
  text-align: center;
}
h1,
h2 {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 7mm;
}

h1 {
  font-size: 20pt;
  font-weight: 800;
  line-height: 1.1;
}

h1 > :first-child {
  width: 100%;
  font-size: 38pt;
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
.instructions {
  display: flex;
  gap: 4mm;
  padding: 3mm 4mm;
  border: 0.7mm solid;
  border-radius: 4mm;
  font-size: 10.5pt;
  line-height: 1.2;
}

.instructions > div {
  flex: 1;
}

ol {
  margin-bottom: 1.5mm;
  padding-left: 5mm;
}
h2 {
  font-size: 12pt;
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
  font-size: 9pt;
  line-height: 1.2;
  overflow-wrap: normal;
}
.ppe li span {
  display: block;
}

.ppe svg {
  display: block;
  width: 16mm;
  height: 16mm;
  margin: 0 auto 1mm;
  padding: 2.5mm;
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
