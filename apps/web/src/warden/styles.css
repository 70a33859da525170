@import "../shared/base.css";
@source "./";
