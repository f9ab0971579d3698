use crate::support::*;
use crate::trainers::fixture::LinkedUsers;

/// The viewer's relation to the owner, who is the client of [`LinkedUsers`].
pub enum Role {
    AnyUser,
    Follower,
    Trainer,
    FormerTrainer,
    /// Was both follower and trainer before the block.
    Blocked,
    /// Was both follower and trainer before the deletion.
    OwnerDeleted,
}

pub async fn create_viewer(users: &LinkedUsers, role: Role) -> TestUser {
    let (app, owner, trainer) = (&users.app, &users.client, &users.trainer);
    match role {
        Role::AnyUser => return app.create_user("unrelated").await,
        Role::Follower => return app.create_follower(owner).await,
        Role::Trainer => {}
        Role::FormerTrainer => users.end_link(owner).await,
        Role::Blocked => {
            trainer.follow(owner).await.assert_status_ok();
            owner.block_user(trainer).await.assert_status_success();
        }
        Role::OwnerDeleted => {
            trainer.follow(owner).await.assert_status_ok();
            owner.delete("/me").await.assert_status_success();
        }
    }
    app.sign_in("trainer").await
}
