export const renderFile = () => null;
export const FileField = () => null;
