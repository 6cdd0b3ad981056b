// Loaded into a real server process with --import, so that a test can move its time.
const realNow = Date.now;
let offset = Number(process.env.TEST_CLOCK_OFFSET);
Date.now = () => realNow() + offset;

process.on('message', newOffset => {
  offset = newOffset;
  process.send('moved');
});
// A test that dies leaves no server behind.
process.once('disconnect', () => process.exit(1));
process.channel.unref();
