export { SaveBackupSheet as default } from "@/components/backup/backup-sheet";
