@page {
  size: A4;
  margin: 0;
}
/* Paper is white whatever the screen's theme, and scanners want dark on light. */
body {
  background: #fff;
  color: #000;
}
main {
  gap: 5mm;
  width: 210mm;
  max-width: none;
  height: 296mm;
  padding: 16mm;
}
header {
  text-align: center;
}
h1 {
  font-size: 54pt;
  font-weight: 800;
}
.site {
  font-size: 24pt;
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
  font-size: 18pt;
}
footer {
  padding: 5mm 6mm;
  border: 0.7mm solid;
  border-radius: 4mm;
  font-size: 14pt;
}
