use axum::http::Method;
use axum_test::TestResponse;

use super::*;

impl TestUser {
    pub async fn like_post(&self, post: &TestRecord) -> TestResponse {
        self.build_request(Method::PUT, &format!("{}/like", post.path()))
            .await
    }

    pub async fn unlike_post(&self, post: &TestRecord) -> TestResponse {
        self.delete(&format!("{}/like", post.path())).await
    }

    pub async fn send_comment(&self, post: &TestRecord, id: Uuid, body: &str) -> TestResponse {
        let path = format!("{}/comments", post.path());
        self.post(&path, json!({ "id": id, "body": body })).await
    }

    /// Returns the URL path of the comment.
    pub async fn add_comment(&self, post: &TestRecord, body: &str) -> String {
        let id = Uuid::new_v4();
        self.send_comment(post, id, body).await.assert_status_ok();
        format!("/comments/{id}")
    }

    pub async fn block_user(&self, user: &TestUser) -> TestResponse {
        self.post("/blocks", json!({ "blockedId": user.id })).await
    }

    pub async fn set_approves_followers(&self, approves_followers: bool) {
        let update = json!({ "approvesFollowers": approves_followers });
        self.patch("/me", update).await.assert_status_ok();
    }

    pub async fn accept_request(&self, requester: &TestUser) -> TestResponse {
        let path = format!("/follow-requests/{}/accept", requester.id);
        self.build_request(Method::POST, &path).await
    }

    /// Returns the handles in the `UserPage` at `path`.
    pub async fn list_handles(&self, path: &str) -> Value {
        select_each(&self.get_json(path).await["users"], "/user/handle")
    }

    pub async fn list_activity_kinds(&self) -> Value {
        select_each(&self.get_json("/activity").await["activities"], "/kind")
    }
}
