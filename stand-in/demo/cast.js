import { derivedId } from "../seed/ids.js";

const department = (name, parent) => ({
  id: derivedId("demo", name),
  name,
  parentId: parent?.id ?? null,
});

const office = department("事務部");
const care = department("介護部");

export const DEMO_DEPARTMENTS = {
  office,
  care,
  residence: department("入所課", care),
  dayService: department("デイサービス課", care),
  nursing: department("看護部"),
};

const person = (name, displayName, role, departmentName) => ({
  id: derivedId("demo", name),
  email: `${name}@demo.example`,
  displayName,
  role,
  departmentId: DEMO_DEPARTMENTS[departmentName].id,
  active: true,
});

export const CAST = {
  visitor: person("visitor", "体験 太郎", "admin", "office"),
  director: person("director", "見本 和子", "approver", "office"),
  clerk: person("clerk", "例田 誠", "staff", "office"),
  leader: person("leader", "仮屋 美咲", "approver", "residence"),
  carer: person("carer", "試野 健", "staff", "residence"),
  newcomer: person("newcomer", "サンプル ラン", "staff", "residence"),
  driver: person("driver", "架空 大輔", "staff", "dayService"),
  nurse: person("nurse", "模範 さくら", "staff", "nursing"),
};
