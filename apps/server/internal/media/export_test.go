package media

// ProcessVideo exposes processVideo to the fuzz target.
var ProcessVideo = processVideo
