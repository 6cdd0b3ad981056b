export default function LiveConnection() {
  return null;
}
