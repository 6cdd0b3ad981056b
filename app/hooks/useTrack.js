const track = () => {};

export const useTrack = () => track;
