export default function ReportSheet() {
  return null;
}
