use std::sync::atomic::{AtomicI64, Ordering};

use super::*;

pub struct TestDevice<'a> {
    pub user: &'a TestUser,
    pub id: Uuid,
}

impl TestDevice<'_> {
    /// Returns the array of `PushResult`s.
    pub async fn send_mutations(&self, mutations: &[Value]) -> Value {
        let body = json!({ "deviceId": self.id, "mutations": mutations });
        self.user
            .post("/sync", body)
            .await
            .assert_status_ok()
            .json::<Value>()["results"]
            .take()
    }

    pub async fn send_mutation(&self, mutation: &Value) -> Value {
        self.send_mutations(std::slice::from_ref(mutation)).await[0].take()
    }

    pub async fn push(&self, record: &TestRecord, base_version: Option<i64>) -> Value {
        self.send_mutation(&build_mutation(record, base_version))
            .await
    }
}

/// Each mutation has a greater id than those built before it.
pub fn build_mutation(record: &TestRecord, base_version: Option<i64>) -> Value {
    static NEXT_MUTATION_ID: AtomicI64 = AtomicI64::new(1);
    json!({
        "mutationId": NEXT_MUTATION_ID.fetch_add(1, Ordering::Relaxed),
        "baseVersion": base_version,
        "record": { "kind": record.kind, "data": record.data },
    })
}
