import { exportData } from "../services/exportData";

export const shareExport = () => (dispatch, getState, account) => exportData(account);
