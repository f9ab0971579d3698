use axum_test::TestResponse;

use crate::support::*;

/// A trainer and a client who joined through the API.
pub struct LinkedUsers {
    pub app: TestApp,
    pub trainer: TestUser,
    pub client: TestUser,
    pub link_path: String,
}

impl LinkedUsers {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let trainer = register_trainer(&app, "trainer").await;
        let client = app.create_user("client").await;
        let link_path = link_client(&trainer, &client).await;
        Self {
            app,
            trainer,
            client,
            link_path,
        }
    }

    pub fn get_client_path(&self, suffix: &str) -> String {
        format!("/trainer/clients/{}{suffix}", self.client.id)
    }

    pub async fn fetch_client_data(&self, suffix: &str) -> Value {
        self.trainer.get_json(&self.get_client_path(suffix)).await
    }

    pub async fn add_client(&self, handle: &str) -> TestUser {
        let client = self.app.create_user(handle).await;
        link_client(&self.trainer, &client).await;
        client
    }

    pub async fn end_link(&self, user: &TestUser) {
        user.delete(&self.link_path)
            .await
            .assert_status(StatusCode::NO_CONTENT);
    }

    /// Assigns the content of `workout`, and returns the client's copy with its version.
    pub async fn assign_workout(&self, workout: &TestRecord) -> (TestRecord, i64) {
        request_assignment(&self.trainer, workout, &[self.client.id])
            .await
            .assert_status_ok();
        let assignment = &self.fetch_client_data("").await["assignments"][0];
        let record = json!({ "kind": "workout", "data": assignment["workout"] });
        (
            TestRecord::from_json(&record),
            assignment["version"].as_i64().unwrap(),
        )
    }
}

pub async fn register_trainer(app: &TestApp, handle: &str) -> TestUser {
    let trainer = app.create_user(handle).await;
    trainer
        .put("/trainer/mode", json!({ "bio": "Strength coach" }))
        .await
        .assert_status_ok();
    trainer
}

pub async fn create_invite(trainer: &TestUser) -> Value {
    trainer
        .post("/trainer/invites", json!({}))
        .await
        .assert_status_ok()
        .json()
}

pub async fn request_join(user: &TestUser, invite: &Value) -> TestResponse {
    user.post("/trainer/join", json!({ "code": invite["code"] }))
        .await
}

/// Returns the URL path of the link.
pub async fn link_client(trainer: &TestUser, client: &TestUser) -> String {
    let invite = create_invite(trainer).await;
    let link: Value = request_join(client, &invite)
        .await
        .assert_status_ok()
        .json();
    format!("/trainer/links/{}", link["id"].as_str().unwrap())
}

/// The id of `workout` is the idempotency key.
pub async fn request_assignment(
    trainer: &TestUser,
    workout: &TestRecord,
    client_ids: &[Uuid],
) -> TestResponse {
    let body = json!({
        "idempotencyKey": workout.id,
        "clientIds": client_ids,
        "content": build_content(workout),
    });
    trainer.post("/trainer/assignments", body).await
}

/// An `AssignmentEdit` from a new device.
pub fn build_edit(workout: &TestRecord, base_version: i64) -> Value {
    json!({
        "deviceId": Uuid::new_v4(),
        "mutationId": 1,
        "baseVersion": base_version,
        "updatedAt": workout.data["updatedAt"],
        "content": build_content(workout),
    })
}

pub async fn request_edit(
    trainer: &TestUser,
    workout: &TestRecord,
    base_version: i64,
) -> TestResponse {
    trainer
        .put(
            &get_assignment_path(workout),
            build_edit(workout, base_version),
        )
        .await
}

pub fn get_assignment_path(workout: &TestRecord) -> String {
    format!("/trainer/assignments/{}", workout.id)
}

pub fn get_feedback_path(session: &TestRecord) -> String {
    format!("/sessions/{}/feedback", session.id)
}

fn build_content(workout: &TestRecord) -> Value {
    json!({
        "title": workout.data["title"],
        "description": workout.data["description"],
        "scheduledWeekdays": workout.data["scheduledWeekdays"],
        "items": workout.data["items"],
    })
}
