import { departmentRecord } from "../../src/rules/administration.js";

// Sorting by `position` puts each department straight after its parent and its elder siblings' branches.
const TREE = `(WITH RECURSIVE tree AS (
    SELECT id, name, parentId, searchKey, '[]' AS ancestors, format('%010d', rowid) AS position
    FROM departments WHERE parentId IS NULL
    UNION ALL
    SELECT child.id, child.name, child.parentId, child.searchKey, json_insert(tree.ancestors, '$[#]', tree.name),
      tree.position || format('%010d', child.rowid)
    FROM tree JOIN departments AS child ON child.parentId = tree.id)
  SELECT * FROM tree) AS tree`;

// The ids of one department and of all beneath it.
export const branchOf = (root) => `WITH RECURSIVE branch (id) AS (
    SELECT ${root} UNION ALL SELECT child.id FROM branch JOIN departments AS child ON child.parentId = branch.id)
  SELECT id FROM branch`;

export const departmentRoutes = [
  {
    method: "GET",
    path: "/departments",
    summary:
      "Departments in the order of their tree, each with its ancestors' names and the number of people in its branch",
    reply: departmentRecord,
    list: ({ tenant }) => ({
      select: `id, name, parentId, ancestors,
        (SELECT count(*) FROM users WHERE departmentId IN (${branchOf("tree.id")})) AS memberCount`,
      from: TREE,
      search: "searchKey",
      orderBy: ["position"],
      present: (row) => ({
        ...row,
        locationCode: tenant.code,
        ancestors: JSON.parse(row.ancestors),
      }),
    }),
  },
];
