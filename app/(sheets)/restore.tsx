export { RestoreBackupSheet as default } from "@/components/backup/backup-sheet";
