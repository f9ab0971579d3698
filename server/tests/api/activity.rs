use crate::support::*;

async fn assert_only_activity(recipient: &TestUser, expected: Value) {
    let response = recipient.get("/activity").await;
    assert_eq!(
        response.json::<Value>()["activities"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
    response.assert_json_contains(&json!({ "activities": [expected] }));
}

async fn get_unread_count(recipient: &TestUser) -> Value {
    recipient.get_json("/activity/counts").await["unreadCount"].take()
}

async fn mark_page_read(recipient: &TestUser, page: &Value) {
    let body = json!({ "newestCreatedAt": page["activities"][0]["createdAt"] });
    recipient
        .post("/activity/read", body)
        .await
        .assert_status_no_content();
}

#[sqlx::test]
async fn follow_after_unfollow_leaves_one_activity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    follower.delete(&format!("/follows/{}", author.id)).await;

    follower.follow(&author).await;

    let expected =
        json!({ "kind": "follow", "actor": { "handle": "follower" }, "followState": "none" });
    assert_only_activity(&author, expected).await;
}

#[sqlx::test]
async fn like_after_unlike_leaves_one_activity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    viewer.like_post(&post).await;
    viewer.unlike_post(&post).await;

    viewer.like_post(&post).await;

    let expected =
        json!({ "kind": "like", "postId": post.id, "postType": "session", "title": "Chest Day" });
    assert_only_activity(&author, expected).await;
}

#[sqlx::test]
async fn comment_activity_has_its_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    viewer.add_comment(&post, "Strong set").await;

    let expected = json!({ "kind": "comment", "postId": post.id, "body": "Strong set" });
    assert_only_activity(&author, expected).await;
}

#[sqlx::test]
async fn save_after_deleting_copy_leaves_one_activity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let copy = viewer.save(&workout).await;
    viewer.push(&copy.with("/deleted", true)).await;

    assert_ne!(viewer.save(&workout).await.id, copy.id);

    let expected = json!({ "kind": "save", "workoutId": workout.id, "title": "Heavy Push" });
    assert_only_activity(&author, expected).await;
}

#[sqlx::test]
async fn save_of_session_post_names_post(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    viewer.save(&post).await;

    let expected = json!({ "kind": "save", "postId": post.id, "workoutId": null });
    assert_only_activity(&author, expected).await;
}

#[sqlx::test]
async fn action_on_own_post_records_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;

    author.like_post(&post).await.assert_status_no_content();
    author.add_comment(&post, "Hello").await;

    assert_eq!(author.list_activity_kinds().await, json!([]));
}

#[sqlx::test]
async fn undoing_action_deletes_its_activity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let follower = app.create_follower(&author).await;
    follower.like_post(&post).await;
    let comment_path = follower.add_comment(&post, "Hello").await;

    follower.unlike_post(&post).await;
    follower.delete(&comment_path).await;
    follower.delete(&format!("/follows/{}", author.id)).await;

    assert_eq!(author.list_activity_kinds().await, json!([]));
}

#[sqlx::test]
async fn activity_of_blocked_actor_is_hidden(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;
    viewer.like_post(&post).await;

    author.block_user(&viewer).await;

    assert_eq!(author.list_activity_kinds().await, json!([]));
    assert_eq!(get_unread_count(&author).await, 0);
}

#[sqlx::test]
async fn activity_of_hidden_post_is_hidden(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    viewer
        .like_post(&author.share(&workout, "public").await)
        .await;

    author
        .store([&workout.with("/visibility", "private")])
        .await;

    assert_eq!(author.list_activity_kinds().await, json!([]));
    assert_eq!(get_unread_count(&author).await, 0);
}

#[sqlx::test]
async fn activity_is_visible_to_recipient_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let trainer = app.create_trainer(&author).await;

    let follower = app.create_follower(&author).await;

    for user in [&viewer, &follower, &trainer] {
        assert_eq!(user.list_activity_kinds().await, json!([]));
    }
}

#[sqlx::test]
async fn activity_after_displayed_page_stays_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let follower = app.create_follower(&author).await;
    let displayed_page = author.get_json("/activity").await;
    follower.like_post(&post).await;

    mark_page_read(&author, &displayed_page).await;

    let page = author.get_json("/activity").await;
    assert_eq!(
        select_each(&page["activities"], "/isRead"),
        json!([false, true])
    );
    assert_eq!(get_unread_count(&author).await, 1);
}

#[sqlx::test]
async fn repeated_request_does_not_mark_activity_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let post = author.share(&build_session(), "public").await;
    let follower = app.create_follower(&author).await;
    follower.like_post(&post).await;
    mark_page_read(&author, &author.get_json("/activity").await).await;

    follower.follow(&author).await;
    follower.like_post(&post).await;

    assert_eq!(get_unread_count(&author).await, 0);
}

#[sqlx::test]
async fn feedback_activity_has_session_and_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let session = build_session();
    client.store([&session]).await;

    let statement = "
        with feedback as (
            insert into session_feedback values (gen_random_uuid(), $1, $2, 'Add 5 kg') returning id
        )
        insert into activities (kind, actor_id, recipient_id, feedback_id)
        select 'feedback', $2, $3, id from feedback";
    app.execute_sql(statement, &[session.id, trainer.id, client.id])
        .await;

    let expected = json!({ "sessionId": session.id, "title": "Monday", "body": "Add 5 kg" });
    assert_only_activity(&client, expected).await;
}

#[sqlx::test]
async fn activity_of_assigned_workout_is_hidden_from_former_trainer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let workout = build_workout("private");
    client.store([&workout]).await;
    let statement = "
        with assigned as (update workouts set assigned_by_id = $2 where id = $1)
        insert into activities (kind, actor_id, recipient_id, workout_id)
        values ('assignment_conflict', $3, $2, $1)";
    app.execute_sql(statement, &[workout.id, trainer.id, client.id])
        .await;
    let expected = json!({ "title": "Heavy Push", "isActorClient": true });
    assert_only_activity(&trainer, expected).await;

    app.end_trainer_link(&client).await;

    assert_eq!(trainer.list_activity_kinds().await, json!([]));
}
