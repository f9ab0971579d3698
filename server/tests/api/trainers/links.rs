use super::fixture::*;
use crate::support::*;

/// A linked client with a session that has feedback, and an assigned workout.
struct ClientResources {
    users: LinkedUsers,
    session: TestRecord,
    copy: TestRecord,
    version: i64,
    feedback_id: Uuid,
}

impl ClientResources {
    async fn new(pool: PgPool) -> Self {
        let users = LinkedUsers::new(pool).await;
        let session = build_session();
        users.client.store([&session]).await;
        let (copy, version) = users.assign_workout(&build_workout("private")).await;
        let feedback_id = Uuid::new_v4();
        let feedback = json!({ "id": feedback_id, "body": "Good depth" });
        users
            .trainer
            .post(&get_feedback_path(&session), feedback)
            .await;
        Self {
            users,
            session,
            copy,
            version,
            feedback_id,
        }
    }

    /// Requests every route that concerns the client, and returns the distinct statuses.
    async fn list_route_statuses(&self, viewer: &TestUser) -> Vec<u16> {
        let Self {
            users,
            session,
            copy,
            ..
        } = self;
        let feedback = json!({ "id": Uuid::new_v4(), "body": "More weight" });
        let responses = [
            viewer.get(&users.get_client_path("")).await,
            viewer.get(&users.get_client_path("/sessions")).await,
            viewer.get(&users.get_client_path(&session.path())).await,
            viewer.get(&users.get_client_path("/progress")).await,
            viewer.get(&users.get_client_path("/body-weights")).await,
            viewer.get(&copy.path()).await,
            viewer.get(&get_feedback_path(session)).await,
            viewer.post(&get_feedback_path(session), feedback).await,
            viewer
                .delete(&format!("/trainer/feedback/{}", self.feedback_id))
                .await,
            request_assignment(viewer, &build_workout("private"), &[users.client.id]).await,
            request_edit(viewer, copy, self.version).await,
            viewer.delete(&get_assignment_path(copy)).await,
        ];
        let mut statuses = responses
            .map(|response| response.status_code().as_u16())
            .to_vec();
        statuses.sort_unstable();
        statuses.dedup();
        statuses
    }
}

#[sqlx::test]
async fn every_trainer_route_succeeds_with_active_link(pool: PgPool) {
    let resources = ClientResources::new(pool).await;

    assert_eq!(
        resources
            .list_route_statuses(&resources.users.trainer)
            .await,
        [200, 204]
    );
}

#[sqlx::test]
async fn every_trainer_route_returns_404_after_client_ends_link(pool: PgPool) {
    let resources = ClientResources::new(pool).await;
    let users = &resources.users;

    users.end_link(&users.client).await;

    assert_eq!(resources.list_route_statuses(&users.trainer).await, [404]);
}

#[sqlx::test]
async fn every_trainer_route_returns_404_after_trainer_ends_link(pool: PgPool) {
    let resources = ClientResources::new(pool).await;
    let users = &resources.users;

    users.end_link(&users.trainer).await;

    assert_eq!(resources.list_route_statuses(&users.trainer).await, [404]);
}

#[sqlx::test]
async fn every_trainer_route_returns_404_after_trainer_mode_is_disabled(pool: PgPool) {
    let resources = ClientResources::new(pool).await;
    let trainer = &resources.users.trainer;

    trainer.delete("/trainer/mode").await;

    assert_eq!(resources.list_route_statuses(trainer).await, [404]);
}

#[sqlx::test]
async fn every_trainer_route_returns_404_to_another_trainer(pool: PgPool) {
    let resources = ClientResources::new(pool).await;
    let other_trainer = register_trainer(&resources.users.app, "other").await;

    assert_eq!(resources.list_route_statuses(&other_trainer).await, [404]);
}

#[sqlx::test]
async fn third_user_cannot_end_link(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let other_client = users.add_client("other").await;

    other_client
        .delete(&users.link_path)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn link_changes_are_listed_in_activity(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;

    users.end_link(&users.client).await;

    assert_eq!(
        users.trainer.list_activity_kinds().await,
        json!(["trainer_link_ended", "trainer_link_started"])
    );
}

#[sqlx::test]
async fn disabling_trainer_mode_notifies_client(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;

    users.trainer.delete("/trainer/mode").await;

    assert_eq!(
        users.client.list_activity_kinds().await,
        json!(["trainer_link_ended"])
    );
}

#[sqlx::test]
async fn client_of_suspended_trainer_can_join_another(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let invite = create_invite(&register_trainer(&users.app, "other").await).await;
    users.app.suspend_user(&users.trainer).await;

    request_join(&users.client, &invite)
        .await
        .assert_status_ok();
}
