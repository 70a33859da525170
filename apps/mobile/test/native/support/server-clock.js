require("./shift-date").shiftDate()
